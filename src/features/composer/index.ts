import type { AppFeature } from '#shared/feature';
import { ComposerScreen } from './screens/ComposerScreen';
import { CreateMenuScreen } from './screens/CreateMenuScreen';
import { postUploadHandler } from './services/postUpload';

export { CaptionField } from './components/CaptionField';
export { UploadProgressList } from './components/UploadProgressList';
export { VisibilityPicker } from './components/VisibilityPicker';

export const composerFeature: AppFeature = {
  screens: {
    CreateMenu: { getComponent: () => CreateMenuScreen, presentation: 'sheet' },
    Composer: { getComponent: () => ComposerScreen, presentation: 'modal' },
  },
  outboxHandlers: [postUploadHandler],
};
