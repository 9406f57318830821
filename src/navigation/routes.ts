import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Parameter } from '@/domain/types';

export type TabParamList = {
  Home: undefined;
  History: { parameter?: Parameter } | undefined;
  Weekly: undefined;
  Care: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: { email?: string } | undefined;
  ResetPassword: { email?: string } | undefined;
  FirstTub: undefined;
  AccountSettings: undefined;
  Tabs: (NavigatorScreenParams<TabParamList> & { requestedTubId?: string }) | undefined;
  TubSetup: { tubId?: string } | undefined;
  NewTest: { testId?: string } | undefined;
  ActionPlan: { planId: string };
  TestDetail: { testId: string };
  DoseCalculator: { productId?: string; parameter?: Parameter } | undefined;
  Problems: undefined;
  Problem: { problemId: string; nodeId?: string };
  Guides: undefined;
  Guide: { guideId: string };
  Products: undefined;
  Product: { productId: string };
  SyncStatus: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  // React Navigation types `useNavigation` through this global interface.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
