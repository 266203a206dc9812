import type { Schemas } from '../../api/types';
import { AnswerEditorScreen } from '../../screens/stories/AnswerEditorScreen';
import { AnswerScreen } from '../../screens/stories/AnswerScreen';
import { BiographyChapterScreen } from '../../screens/stories/BiographyChapterScreen';
import { BiographyScreen } from '../../screens/stories/BiographyScreen';
import { ChapterEditorScreen } from '../../screens/stories/ChapterEditorScreen';
import { PromptScreen } from '../../screens/stories/PromptScreen';
import { ThemePromptsScreen } from '../../screens/stories/ThemePromptsScreen';
import type { StoryTheme } from '../../utils/stories';
import type { FeatureModule } from '../feature';

export type StoryRoutes = {
  ThemePrompts: { theme: StoryTheme; subjectPersonId?: string };
  Prompt: { promptId: string; subjectPersonId?: string };
  Answer: { answerId: string };
  AnswerEditor: { promptId: string; subjectPersonId: string; answer?: Schemas['Answer'] };
  Biography: { personId: string };
  BiographyChapter: { personId: string; theme: StoryTheme };
  /** `chapter` is the version that was read, so that the server can detect a concurrent change. */
  ChapterEditor: { personId: string; subjectName: string; chapter: Schemas['BiographyChapter'] };
};

export const storyFeature: FeatureModule<StoryRoutes> = {
  screens: {
    ThemePrompts: ThemePromptsScreen,
    Prompt: PromptScreen,
    Answer: AnswerScreen,
    AnswerEditor: AnswerEditorScreen,
    Biography: BiographyScreen,
    BiographyChapter: BiographyChapterScreen,
    ChapterEditor: ChapterEditorScreen,
  },
};
