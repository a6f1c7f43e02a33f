import type { AppFeature } from '#shared/feature';
import { ModerationRuntime } from './components/ModerationRuntime';
import { OwnReportsScreen } from './screens/OwnReportsScreen';
import { ReportScreen } from './screens/ReportScreen';

export const moderationFeature: AppFeature = {
  screens: {
    Report: { getComponent: () => ReportScreen, presentation: 'sheet' },
    OwnReports: { getComponent: () => OwnReportsScreen },
  },
  Runtime: ModerationRuntime,
};
