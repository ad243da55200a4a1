import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack'
import type { ReactElement } from 'react'
import { useTheme } from 'react-native-paper'
import { DarkTheme } from '@/components/DarkTheme'
import { ClipLibraryScreen } from '@/screens/ClipLibraryScreen'
import { CreateFootageScreen } from '@/screens/CreateFootageScreen'
import { CreateOptionsScreen } from '@/screens/CreateOptionsScreen'
import { CreateProductScreen } from '@/screens/CreateProductScreen'
import { CreateVoiceScreen } from '@/screens/CreateVoiceScreen'
import { EditorScreen } from '@/screens/EditorScreen'
import { FinishScreen } from '@/screens/FinishScreen'
import { HomeScreen } from '@/screens/HomeScreen'
import { ImportClipsScreen } from '@/screens/ImportClipsScreen'
import { LicensesScreen } from '@/screens/LicensesScreen'
import { ProjectScreen } from '@/screens/ProjectScreen'
import { RecordScreen } from '@/screens/RecordScreen'
import { ReuseClipsScreen } from '@/screens/ReuseClipsScreen'
import { ScriptReviewScreen } from '@/screens/ScriptReviewScreen'
import { SettingsScreen } from '@/screens/SettingsScreen'
import { SignInScreen } from '@/screens/SignInScreen'
import { StoreScreen } from '@/screens/StoreScreen'
import { VerifyCodeScreen } from '@/screens/VerifyCodeScreen'
import { VoicesScreen } from '@/screens/VoicesScreen'
import type { RootStackParamList } from './types'

const Stack = createNativeStackNavigator<RootStackParamList>()

// The back swipe is off where it would end a recording or compete with a drag.
const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
}

const DARK_OPTIONS: NativeStackNavigationOptions = { statusBarStyle: 'light' }

function renderDarkScreen({ children }: { children: ReactElement }) {
  return <DarkTheme>{children}</DarkTheme>
}

export function RootStack({ isSignedIn }: { isSignedIn: boolean }) {
  const isDark = useTheme().dark
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        fullScreenGestureEnabled: false,
        // On iOS, react-native-screens overrides React Native's `StatusBar`.
        statusBarStyle: isDark ? 'light' : 'dark',
      }}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="CreateProduct" component={CreateProductScreen} />
          <Stack.Screen name="CreateFootage" component={CreateFootageScreen} />
          <Stack.Screen
            name="ImportClips"
            component={ImportClipsScreen}
            options={MODAL_OPTIONS}
          />
          <Stack.Screen
            name="ReuseClips"
            component={ReuseClipsScreen}
            options={MODAL_OPTIONS}
          />
          <Stack.Screen name="CreateOptions" component={CreateOptionsScreen} />
          <Stack.Screen name="Project" component={ProjectScreen} />
          <Stack.Screen name="ScriptReview" component={ScriptReviewScreen} />
          <Stack.Screen name="ClipLibrary" component={ClipLibraryScreen} />
          <Stack.Screen name="Voices" component={VoicesScreen} />
          <Stack.Screen name="Store" component={StoreScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
          <Stack.Group
            screenLayout={renderDarkScreen}
            screenOptions={DARK_OPTIONS}
          >
            <Stack.Screen
              name="Record"
              component={RecordScreen}
              options={MODAL_OPTIONS}
            />
            <Stack.Screen
              name="Editor"
              component={EditorScreen}
              options={MODAL_OPTIONS}
            />
            <Stack.Screen name="Finish" component={FinishScreen} />
            <Stack.Screen
              name="CreateVoice"
              component={CreateVoiceScreen}
              options={MODAL_OPTIONS}
            />
          </Stack.Group>
        </>
      ) : (
        <Stack.Group
          screenLayout={renderDarkScreen}
          screenOptions={DARK_OPTIONS}
        >
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  )
}
