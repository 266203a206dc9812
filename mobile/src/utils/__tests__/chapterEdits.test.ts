import { buildChapterDraft, buildChapterForm, diffChapter, restoreChapterForm } from '../chapterEdits';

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

  it('names the newer text that an edited section was offered', () => {
    const chapter = createChapter('Bread');
    chapter.sections[0].newerText = 'Bread and jam';

    const { sections } = diffChapter(chapter, buildChapterForm(createChapter('Bread and jam')));

    expect(sections[0].offeredText).toBe('Bread and jam');
  });
});

describe('restoreChapterForm', () => {
  const editedValues = buildChapterForm(createChapter('Rye bread', 'Deep snow'));
  const draft = buildChapterDraft(createChapter('Bread', 'Snow'), editedValues);
  const changedChapter = createChapter('Bread', 'Rain');

  it('keeps the edits of the sections that did not change', () => {
    expect(restoreChapterForm(changedChapter, draft).sections.map(({ text }) => text)).toEqual(['Rye bread', 'Rain']);
  });

  it('keeps the edit of a changed section as its unsavedText, also in the next draft', () => {
    const nextDraft = buildChapterDraft(changedChapter, restoreChapterForm(changedChapter, draft));

    const { sections } = restoreChapterForm(changedChapter, nextDraft);

    expect(sections.map(({ unsavedText }) => unsavedText)).toEqual([undefined, 'Deep snow']);
  });

  it('does not restore a text that was taken from a withdrawn offer', () => {
    const offeringChapter = createChapter('Bread');
    offeringChapter.sections[0].newerText = 'Bread and gin';
    const offerDraft = buildChapterDraft(offeringChapter, buildChapterForm(createChapter('Bread and gin')));

    expect(restoreChapterForm(createChapter('Bread'), offerDraft).sections[0].text).toBe('Bread');
  });

  it('leaves no changes for a chapter that already has the edits', () => {
    const savedChapter = createChapter('Rye bread', 'Deep snow');

    expect(restoreChapterForm(savedChapter, draft)).toEqual(buildChapterForm(savedChapter));
  });
});
