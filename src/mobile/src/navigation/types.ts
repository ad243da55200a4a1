import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack'

export type RootStackParamList = {
  SignIn: undefined
  VerifyCode: { email: string }
  Home: undefined
  CreateProduct: undefined
  CreateFootage: undefined
  ImportClips: undefined
  ReuseClips: undefined
  Record: undefined
  CreateOptions: undefined
  Project: { projectId: string }
  ScriptReview: { adId: string }
  Editor: { adId: string }
  Finish: { adId: string }
  ClipLibrary: undefined
  Voices: undefined
  CreateVoice: undefined
  /** With `requiredCredits`, the Store closes once the balance covers them. */
  Store: { requiredCredits: number } | undefined
  Settings: undefined
  Licenses: undefined
}

export type RouteName = keyof RootStackParamList

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  RootStackParamList,
  Name
>

export type AppNavigation = NativeStackNavigationProp<RootStackParamList>
