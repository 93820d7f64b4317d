import type { DraftType, Game, Scenario } from '@offcuff/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ConversationSummary } from '@/api/conversations';
import type { ConversationTarget } from '@/stores/conversation/conversationSession';

export type TabParamList = {
  Home: undefined;
  Coach: undefined;
  Wordbook: undefined;
  Profile: undefined;
};

export type StackParamList = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  WritingTasks: undefined;
  /** Opens `draftId`, or else a new draft of `type` or for `promptId`. */
  Editor: { draftId?: string; type?: DraftType; promptId?: string };
  Feedback: { draftId: string };

  Library: undefined;
  PasteText: undefined;
  Reader: { articleId: string };

  Personas: undefined;
  ScenarioPicker: { personaId: string; scenario?: Scenario };
  /** Resumes `conversationId`, or else starts a new conversation. */
  Conversation: ConversationTarget;
  ConversationSummary: { summary: ConversationSummary };
  ConversationHistory: undefined;
  Transcript: { conversationId: string };
  PronunciationDrill: { text: string };

  Games: undefined;
  GameRound: { game: Game; packId?: string; patternId?: string };

  Word: { wordId: string };
  /** Edits `wordId`, or else adds a word that starts as `term`. */
  WordForm: { wordId?: string; term?: string };
  Discover: undefined;
  Review: undefined;

  Shop: undefined;
  MistakeHistory: undefined;
  Mistake: { patternId: string; title: string };
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation`.
    interface RootParamList extends StackParamList {}
  }
}
