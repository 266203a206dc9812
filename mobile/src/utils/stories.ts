import type { Schemas } from '../api/types';
import { getCalledName, type NamedSubject } from '../shared/names.generated';
import type { ColorName, Tone } from '../theme';
import type { IconName } from '../theme/icons';

export type StoryTheme = Schemas['Prompt']['theme'];

export const STORY_THEMES: { theme: StoryTheme; icon: IconName; tone: Tone }[] = [
  { theme: 'childhood', icon: 'sun', tone: 'celebration' },
  { theme: 'school', icon: 'book', tone: 'primary' },
  { theme: 'work', icon: 'briefcase', tone: 'success' },
  { theme: 'love', icon: 'heart', tone: 'accent' },
  { theme: 'parenting', icon: 'smile', tone: 'memorial' },
];

export const BIOGRAPHY_TONES: Record<Schemas['Biography']['status'], Tone> = {
  draft: 'neutral',
  in_review: 'celebration',
  approved: 'success',
};

export function getCoverGradient({ isDeceased }: Schemas['Person']): [ColorName, ColorName] {
  return isDeceased ? ['memorial', 'text'] : ['primary', 'primaryDark'];
}

export function formatQuestion(prompt: Schemas['Prompt'], subject: NamedSubject & { isSelf: boolean }): string {
  return subject.isSelf ? prompt.text : prompt.aboutText.replaceAll('{name}', () => getCalledName(subject));
}

export function listIncludedSections(chapter: Schemas['BiographyChapter']): Schemas['BiographySection'][] {
  return chapter.sections.filter((section) => section.state === 'included');
}

/** Counts the answers that are new or changed since `chapter` was stored. */
export function countOffers(chapter: Schemas['BiographyChapter']): number {
  const isOffer = ({ state, newerText }: Schemas['BiographySection']): boolean =>
    state === 'offered' || (state === 'included' && newerText !== null);
  return chapter.sections.filter(isOffer).length;
}

/** True until the chapter is approved, or `personId` has approved it. */
export function isAwaitingApproval({ status, reviews }: Schemas['BiographyChapter'], personId: string): boolean {
  const hasApproved = reviews.some((review) => review.authorPersonId === personId && review.decision === 'approved');
  return status !== 'approved' && !hasApproved;
}
