import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AuthParamList = {
  Welcome: undefined;
  Code: { email: string };
  LinkSent: { email: string };
  CompleteLink: { link: string };
};

export type AuthScreenProps<Name extends keyof AuthParamList> = NativeStackScreenProps<AuthParamList, Name>;
