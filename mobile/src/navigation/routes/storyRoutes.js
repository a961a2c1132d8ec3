import { StoryComposerScreen } from '../../features/story/screens/StoryComposerScreen.js';
import { StoryViewerScreen } from '../../features/story/screens/StoryViewerScreen.js';

export const storyRoutes = [
  {
    name: 'StoryComposer',
    component: StoryComposerScreen,
    access: 'member',
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'StoryViewer', component: StoryViewerScreen, access: 'member', options: { animation: 'fade' } },
];
