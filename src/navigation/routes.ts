import type { NavigatorScreenParams } from '@react-navigation/native';
import { accountScreens, type AccountRoutes } from '@/features/account';
import { affirmationScreens, type AffirmationRoutes } from '@/features/affirmations';
import { assessmentScreens, type AssessmentRoutes } from '@/features/assessments';
import type { AuthRoutes } from '@/features/auth';
import {
  crisisEditorScreens,
  crisisScreens,
  type CrisisEditorRoutes,
  type CrisisRoutes,
} from '@/features/crisis';
import { customizeScreens, type CustomizeRoutes } from '@/features/customize';
import { exportScreens, type ExportRoutes } from '@/features/exports';
import { importScreens, type ImportRoutes } from '@/features/import';
import { journalScreens, type JournalRoutes } from '@/features/journal';
import { legalScreens, type LegalRoutes } from '@/features/legal';
import { meditationScreens, type MeditationRoutes } from '@/features/meditations';
import { quizScreens, type QuizRoutes } from '@/features/quiz';
import { reminderScreens, type ReminderRoutes } from '@/features/reminders';
import { rightNowScreens, type RightNowRoutes } from '@/features/rightNow';
import { searchScreens, type SearchRoutes } from '@/features/search';
import { sharingScreens, type SharingRoutes } from '@/features/sharing';
import { skillScreens, type SkillRoutes } from '@/features/skills';
import { subscriptionScreens, type SubscriptionRoutes } from '@/features/subscription';
import { todayScreens, type TodayRoutes, type TodayTabParams } from '@/features/today';
import { voiceScreens, type VoiceRoutes } from '@/features/voice';
import { weekScreens, type WeekRoutes } from '@/features/week';
import { worksheetScreens, type WorksheetRoutes } from '@/features/worksheets';

export type TabRoutes = {
  Today: TodayTabParams;
  Practice: undefined;
  Journal: undefined;
  Analytics: undefined;
  You: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads route types from this namespace.
  namespace ReactNavigation {
    interface RootParamList
      extends
        AccountRoutes,
        AffirmationRoutes,
        AssessmentRoutes,
        AuthRoutes,
        CrisisEditorRoutes,
        CrisisRoutes,
        CustomizeRoutes,
        ExportRoutes,
        ImportRoutes,
        JournalRoutes,
        LegalRoutes,
        MeditationRoutes,
        QuizRoutes,
        ReminderRoutes,
        RightNowRoutes,
        SearchRoutes,
        SharingRoutes,
        SkillRoutes,
        SubscriptionRoutes,
        TodayRoutes,
        VoiceRoutes,
        WeekRoutes,
        WorksheetRoutes {
      Home: NavigatorScreenParams<TabRoutes> | undefined;
    }
  }
}

/** Screens that open in every phase: signed out, loading, locked and after a crash. */
export const publicScreens = { ...crisisScreens, ...legalScreens };

/** Screens that need a loaded account. */
export const signedInScreens = {
  ...accountScreens,
  ...affirmationScreens,
  ...assessmentScreens,
  ...crisisEditorScreens,
  ...customizeScreens,
  ...exportScreens,
  ...importScreens,
  ...journalScreens,
  ...meditationScreens,
  ...quizScreens,
  ...reminderScreens,
  ...rightNowScreens,
  ...searchScreens,
  ...sharingScreens,
  ...skillScreens,
  ...subscriptionScreens,
  ...todayScreens,
  ...voiceScreens,
  ...weekScreens,
  ...worksheetScreens,
};
