import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { CardFan } from '@/components/CardFan'
import { fonts } from '@/components/theme'
import centerImage from '../../../../assets/artwork/sign-in-center.jpg'
import leftImage from '../../../../assets/artwork/sign-in-left.jpg'
import rightImage from '../../../../assets/artwork/sign-in-right.jpg'

const MIN_HEIGHT = 88
const MAX_HEIGHT_TO_WIDTH_RATIO = 0.72

/** Shrinks to the height that the text, the form and the keyboard leave free. */
export function SignInArtwork() {
  const [size, setSize] = useState({ width: 0, height: 0 })
  const height = Math.min(size.height, size.width * MAX_HEIGHT_TO_WIDTH_RATIO)
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {height >= MIN_HEIGHT && <SampleAds height={height} />}
    </View>
  )
}

function SampleAds({ height }: { height: number }) {
  const { t } = useTranslation('auth')
  const textStyle = [
    styles.subtitle,
    { fontSize: height / 15, lineHeight: height / 10 },
  ]

  return (
    <View style={[StyleSheet.absoluteFill, styles.centered]}>
      <CardFan
        height={height}
        left={<Image source={leftImage} style={styles.image} />}
        right={<Image source={rightImage} style={styles.image} />}
        center={
          <>
            <Image source={centerImage} style={styles.image} />
            <View style={styles.subtitleRow}>
              <AppText
                allowFontScaling={false}
                color="onScrim"
                style={textStyle}
              >
                {t('artwork.start')}
              </AppText>
              <AppText
                allowFontScaling={false}
                color="accent"
                style={textStyle}
              >
                {t('artwork.highlight')}
              </AppText>
            </View>
          </>
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  image: { width: '100%', height: '100%' },
  subtitleRow: {
    position: 'absolute',
    bottom: '10%',
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 3,
  },
  subtitle: {
    fontFamily: fonts.extraBold,
    letterSpacing: -0.3,
    textShadowColor: 'black',
    textShadowRadius: 4,
    textShadowOffset: { width: 0, height: 1 },
  },
})
