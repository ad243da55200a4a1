import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { CardFan } from '@/components/CardFan'
import { fonts } from '@/components/theme'
import centerImage from '../../../../assets/artwork/sign-in-center.jpg'
import leftImage from '../../../../assets/artwork/sign-in-left.jpg'
import rightImage from '../../../../assets/artwork/sign-in-right.jpg'

/** The height of everything else on the Sign-in screen. */
const RESERVED_HEIGHT = 560
const MIN_HEIGHT = 120

export function SignInArtwork() {
  const { t } = useTranslation('auth')
  const window = useWindowDimensions()
  const height = Math.min(
    Math.max(MIN_HEIGHT, window.height - RESERVED_HEIGHT),
    window.width * 0.68
  )
  const textStyle = [
    styles.subtitle,
    { fontSize: height / 15, lineHeight: height / 10 },
  ]

  return (
    <View style={styles.container}>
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
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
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
