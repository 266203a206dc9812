import type { FeatureModule } from '../feature';

export type StoryRoutes = {
  Prompt: { promptId: string; subjectPersonId?: string };
  Answer: { answerId: string };
  Biography: { personId: string };
};

export const storyFeature: FeatureModule<StoryRoutes> = {
  screens: {},
};
