import { buildChapterForm, diffChapter, rebaseChapterForm } from '../chapterEdits';

const createChapter = (...texts) => ({
  title: 'Childhood',
  sections: texts.map((text, index) => ({ answerId: `answer-${index}`, text, state: 'included' })),
});

describe('diffChapter', () => {
  it('returns no changes for an untouched form', () => {
    const chapter = createChapter('Bread');

    expect(diffChapter(chapter, buildChapterForm(chapter))).toEqual({});
  });

  it('returns only the edited section, with its base', () => {
    expect(diffChapter(createChapter('Bread', 'Snow'), buildChapterForm(createChapter('Bread', 'Ice')))).toEqual({
      sections: [{ answerId: 'answer-1', text: 'Ice', base: { text: 'Snow' } }],
    });
  });
});

describe('rebaseChapterForm', () => {
  it('keeps the edits of the sections that did not change', () => {
    const values = buildChapterForm(createChapter('Rye bread', 'Deep snow'));

    const { sections } = rebaseChapterForm(createChapter('Bread', 'Snow'), createChapter('Bread', 'Rain'), values);

    expect(sections.map(({ text }) => text)).toEqual(['Rye bread', 'Rain']);
  });
});
