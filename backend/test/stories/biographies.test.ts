import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { LIMITS } from '../../src/limits.js';
import { buildBiographyBook } from '../../src/services/stories/biographyBook.js';
import { createProfile, createTreeBuilder, listNotificationKinds } from '../people/support.js';
import { recordChanges } from '../support/changes.js';
import { createTestFamily } from '../support/testApp.js';

function createBiographyClient(subjectPersonId) {
  const path = `/api/people/${subjectPersonId}/biography`;
  const fetchBiography = async (member) => (await member.get(path)).body;
  const fetchChapter = async (member, theme) =>
    (await fetchBiography(member)).chapters.find((chapter) => chapter.theme === theme);

  async function submitReview(member, theme, decision = 'approved', note = '') {
    const { revision } = await fetchChapter(member, theme);
    return member.put(`${path}/chapters/${theme}/review`, { revision, decision, note });
  }

  return {
    path,
    fetchBiography,
    fetchChapter,
    submitReview,
    startReview: (member) => member.post(`${path}/review`),
    addAnswer: async (member, promptId, text) =>
      (await member.post(`${member.familyPath}/answers`, { promptId, subjectPersonId, text })).body.id,
    edit: async (member, theme, changes) =>
      member.patch(`${path}/chapters/${theme}`, { revision: (await fetchChapter(member, theme)).revision, ...changes }),
    async approveAll(members) {
      for (const member of members) for (const theme of ['childhood', 'school']) await submitReview(member, theme);
    },
  };
}

/** Ann's biography, with a childhood and a school chapter. */
async function createDraft() {
  const family = await createTestFamily();
  const biography = createBiographyClient(family.ann.personId);
  const answerId = await biography.addAnswer(family.ann, 'childhood-kitchen', 'Bread.');
  await biography.addAnswer(family.ann, 'school-walk', 'Two miles.');
  return { ...family, biography, answerId };
}

async function createApprovedBiography() {
  const draft = await createDraft();
  await draft.biography.startReview(draft.ann);
  await draft.biography.approveAll([draft.ann, draft.ben]);
  return draft;
}

describe('compiling a biography', () => {
  it('sorts sections by prompt, with the subject’s answer first and relatives attributed', async () => {
    const { ann, ben } = await createTestFamily();
    await createTreeBuilder(ann, [ben]).addParent('Ann', 'Ben');
    const biography = createBiographyClient(ann.personId);
    await biography.addAnswer(ben, 'childhood-kitchen', 'Burnt toast.');
    await biography.addAnswer(ann, 'childhood-kitchen', 'Bread.');
    await biography.addAnswer(ann, 'childhood-first-memory', 'Snow.');

    const { sections } = await biography.fetchChapter(ben, 'childhood');

    expect(sections).toMatchObject([
      { heading: 'The first memory', text: 'Snow.', attribution: null },
      { heading: 'The kitchen', text: 'Bread.', attribution: null },
      { heading: 'The kitchen', text: 'Burnt toast.', attribution: { name: 'Ben', relation: 'child' } },
    ]);
  });

  it('hides a blocked author’s section', async () => {
    const { app, ben, cleo, biography } = await createDraft();
    await biography.addAnswer(ben, 'work-day', 'Up at five.');
    app.block(cleo, ben);

    expect(await biography.fetchChapter(cleo, 'work')).toBeUndefined();
  });

  it('refuses an edit by a relative', async () => {
    const { ben, biography } = await createDraft();

    expect((await biography.edit(ben, 'school', { title: 'Mine' })).status).toBe(403);
  });

  it('keeps an edit when the answer gains words, and offers the new text', async () => {
    const { ann, biography, answerId } = await createDraft();
    await biography.edit(ann, 'childhood', { sections: [{ answerId, isIncluded: true, text: 'Rye bread.' }] });

    await ann.patch(`/api/answers/${answerId}`, { text: 'Bread. Toast.' });

    const { sections } = await biography.fetchChapter(ann, 'childhood');
    expect(sections).toMatchObject([{ text: 'Rye bread.', newerText: 'Bread. Toast.' }]);
  });

  it('omits an excluded answer from the book', async () => {
    const { app, ann, biography, answerId } = await createDraft();
    await biography.edit(ann, 'childhood', { sections: [{ answerId, isIncluded: false }] });

    const book = buildBiographyBook(app.context, ann.userId, ann.personId);

    expect(book.chapters.map((chapter) => chapter.title)).toEqual(['School days']);
  });

  it('downloads as a PDF', async () => {
    const { ben, biography } = await createDraft();

    const { bytes } = await ben.get(`${biography.path}/pdf`);

    expect(bytes.toString('latin1', 0, 5)).toBe('%PDF-');
  });
});

describe('reviewing a biography', () => {
  it('is approved once the subject and another member approve every chapter', async () => {
    const { cleo, biography } = await createApprovedBiography();

    expect((await biography.fetchBiography(cleo)).status).toBe('approved');
    expect(await listNotificationKinds(cleo)).toContain('biographyApproved');
  });

  it.each([[['ann']], [['ben', 'cleo']]])('stays in review with only the approvals of %j', async (names) => {
    const draft = await createDraft();
    await draft.biography.startReview(draft.ann);

    await draft.biography.approveAll(names.map((name) => draft[name]));

    expect((await draft.biography.fetchBiography(draft.ann)).status).toBe('in_review');
  });

  it('takes a guardian’s approval for a memorial', async () => {
    const { ann, ben } = await createTestFamily();
    const biography = createBiographyClient(await createProfile(ann, 'Gran', 'memorial'));
    await biography.addAnswer(ben, 'work-day', 'Up at five.');
    await biography.startReview(ann);
    await biography.submitReview(ann, 'work');

    expect((await biography.submitReview(ben, 'work')).body.status).toBe('approved');
  });

  it('refuses to review an empty biography', async () => {
    const { ann } = await createTestFamily();

    expect((await createBiographyClient(ann.personId).startReview(ann)).body.code).toBe('BIOGRAPHY_EMPTY');
  });

  it('refuses an approval of a draft', async () => {
    const { ben, biography } = await createDraft();

    expect((await biography.submitReview(ben, 'school')).body.code).toBe('BIOGRAPHY_NOT_IN_REVIEW');
  });

  it('withholds approval while a chapter is flagged', async () => {
    const { cleo, biography } = await createApprovedBiography();

    const { body } = await biography.submitReview(cleo, 'school', 'flagged', 'It was three miles.');

    expect(body).toMatchObject({ status: 'in_review', chapters: [{ status: 'approved' }, { status: 'flagged' }] });
  });

  it('keeps the approvals when the subject dismisses a flag', async () => {
    const { ann, cleo, biography } = await createApprovedBiography();
    await biography.submitReview(cleo, 'school', 'flagged', 'It was three miles.');

    expect((await ann.delete(`${biography.path}/chapters/school/flags`)).body.status).toBe('approved');
  });

  it('clears the approvals of the changed chapter only', async () => {
    const { ann, biography } = await createApprovedBiography();

    const { body } = await biography.edit(ann, 'school', { title: 'Lessons' });

    expect(body.chapters.map((chapter) => chapter.reviews.length)).toEqual([2, 0]);
  });

  it('refuses an approval of text that has changed since it was read', async () => {
    const { ann, cleo, biography } = await createApprovedBiography();
    const { revision } = await biography.fetchChapter(cleo, 'school');
    await biography.edit(ann, 'school', { title: 'Lessons' });

    const { body } = await cleo.put(`${biography.path}/chapters/school/review`, { revision, decision: 'approved' });

    expect(body.code).toBe('CHAPTER_CHANGED');
  });

  it('leaves the approved text unchanged after a new answer', async () => {
    const { ben, biography } = await createApprovedBiography();
    const expected = await biography.fetchBiography(ben);

    await biography.addAnswer(ben, 'work-day', 'Up at five.');

    expect(await biography.fetchBiography(ben)).toEqual(expected);
  });

  it('returns a new answer to the subject with the state "offered"', async () => {
    const { ann, ben, biography } = await createApprovedBiography();

    await biography.addAnswer(ben, 'work-day', 'Up at five.');

    expect((await biography.fetchChapter(ann, 'work')).sections).toMatchObject([{ state: 'offered' }]);
  });

  it('clears a chapter’s approvals when one of its answers is deleted', async () => {
    const { ann, ben, biography, answerId } = await createDraft();
    await biography.addAnswer(ben, 'childhood-games', 'Marbles.');
    await biography.startReview(ann);
    await biography.approveAll([ann, ben]);

    await ann.delete(`/api/answers/${answerId}`);

    expect((await biography.fetchChapter(ben, 'childhood')).reviews).toEqual([]);
  });
});

describe('a retraction', () => {
  async function createApprovedMemory() {
    const draft = await createDraft();
    const { ann, ben, biography } = draft;
    const answerId = await biography.addAnswer(ben, 'childhood-games', 'We played marbles. She cheated.');
    await biography.startReview(ann);
    await biography.approveAll([ann, ben]);
    return { ...draft, answerId, retract: () => ben.patch(`/api/answers/${answerId}`, { text: 'We played marbles.' }) };
  }

  it('removes the words from the approved biography’s book', async () => {
    const { app, ann, cleo, retract } = await createApprovedMemory();

    await retract();

    const { blocks } = buildBiographyBook(app.context, cleo.userId, ann.personId).chapters[0];
    expect(blocks.filter(({ type }) => type === 'quote')).toMatchObject([{ text: 'We played marbles.' }]);
  });

  it('reopens its chapter only', async () => {
    const { cleo, biography, retract } = await createApprovedMemory();

    await retract();

    expect((await biography.fetchBiography(cleo)).chapters.map(({ status }) => status)).toEqual(['draft', 'approved']);
  });

  it('that predates the upgrade is applied by its migration', async () => {
    const { app, cleo, biography, answerId } = await createApprovedMemory();
    app.database.run("UPDATE answers SET text = 'We played marbles.' WHERE id = :answerId", { answerId });

    app.database.connection.exec(readFileSync('migrations/171_apply_retractions.sql', 'utf8'));
    await app.context.jobs.runDueJobs();

    const { sections } = await biography.fetchChapter(cleo, 'childhood');
    expect(sections).toContainEqual(expect.objectContaining({ answerId, text: 'We played marbles.' }));
  });

  it('notifies the editor', async () => {
    const { ann, retract } = await createApprovedMemory();

    await retract();

    expect(await listNotificationKinds(ann)).toContain('chapterReopened');
  });

  it('is not undone by an edit from the earlier text', async () => {
    const { ann, biography, answerId, retract } = await createApprovedMemory();
    await retract();
    const section = {
      answerId,
      text: 'We played marbles. She cheated a lot.',
      base: { text: 'We played marbles. She cheated.' },
    };

    const { body } = await ann.patch(`${biography.path}/chapters/childhood`, { sections: [section] });

    expect(body.code).toBe('CHAPTER_CHANGED');
  });
});

describe('pending offers', () => {
  async function createOffers() {
    const approved = await createApprovedBiography();
    const { ann, ben, biography, answerId } = approved;
    await ann.patch(`/api/answers/${answerId}`, { text: 'Bread. And jam.' });
    await biography.addAnswer(ben, 'childhood-games', 'Marbles.');
    return { ...approved, chapter: await biography.fetchChapter(ann, 'childhood') };
  }

  it('survive saving the untouched chapter', async () => {
    const { ann, biography, chapter } = await createOffers();
    const sections = chapter.sections.map(({ answerId, text, state }) => ({
      answerId,
      text,
      isIncluded: state === 'included',
    }));

    await biography.edit(ann, 'childhood', { title: chapter.title, sections });

    expect(await biography.fetchChapter(ann, 'childhood')).toEqual(chapter);
  });

  it.each([
    ['Bread. And jam.', undefined],
    ['Bread.', 'CHAPTER_CHANGED'],
  ])('are taken while the answer is "%s" with the error %s', async (answerText, expectedCode) => {
    const { ann, biography, answerId, chapter } = await createOffers();
    const { text, newerText } = chapter.sections.find((section) => section.answerId === answerId);
    await ann.patch(`/api/answers/${answerId}`, { text: answerText });
    const section = { answerId, text: newerText, base: { text }, offeredText: newerText, isOfferSettled: true };

    const { body } = await ann.patch(`${biography.path}/chapters/childhood`, { sections: [section] });

    expect(body.code).toBe(expectedCode);
  });

  it('end with isOfferSettled, which keeps the approvals', async () => {
    const { ann, biography, chapter } = await createOffers();

    await biography.edit(ann, 'childhood', {
      sections: chapter.sections.map(({ answerId }) => ({ answerId, isOfferSettled: true })),
    });

    const { status, sections } = await biography.fetchChapter(ann, 'childhood');
    expect(status).toBe('approved');
    expect(sections.filter(({ state, newerText }) => state === 'offered' || newerText !== null)).toEqual([]);
  });
});

describe('a flag across a block', () => {
  async function createFlag() {
    const approved = await createApprovedBiography();
    await approved.biography.submitReview(approved.cleo, 'school', 'flagged', 'It was three miles.');
    return approved;
  }

  it('does not change the status for the blocked reader', async () => {
    const { app, ann, ben, cleo, biography } = await createFlag();

    app.block(ben, cleo);

    const chapters = await Promise.all([ann, ben].map((member) => biography.fetchChapter(member, 'school')));
    expect(chapters.map(({ status }) => status)).toEqual(['flagged', 'approved']);
  });

  it('counts for nobody when it is hidden from every editor', async () => {
    const { app, ann, ben, cleo, biography } = await createFlag();

    app.block(ann, cleo);

    expect((await biography.fetchBiography(ben)).status).toBe('approved');
  });
});

describe('resource:changed for stories', () => {
  it('reaches readers of an edited answer, but not a blocked member', async () => {
    const { app, ann, ben, cleo, answerId } = await createDraft();
    app.block(cleo, ann);
    const listChanges = recordChanges(app);

    await ann.patch(`/api/answers/${answerId}`, { text: 'Toast.' });

    expect([listChanges(ben), listChanges(cleo)]).toMatchObject([[{ type: 'answer', id: answerId }], []]);
  });

  it('reaches the subject for a review', async () => {
    const { app, ann, cleo, biography } = await createApprovedBiography();
    const listChanges = recordChanges(app);

    await biography.submitReview(cleo, 'school');

    expect(listChanges(ann)).toMatchObject([{ type: 'biography', id: ann.personId }]);
  });
});

it('merges two edits of one answer from the same base', async () => {
  const { ann, answerId } = await createDraft();
  const path = `/api/answers/${answerId}`;
  await ann.patch(path, { text: 'Soup. Bread.', base: { text: 'Bread.' } });

  const { body } = await ann.patch(path, { text: 'Bread. Jam.', base: { text: 'Bread.' } });

  expect(body.text).toMatch(/Soup\..*Jam\./s);
});

it('merges two editors’ changes to different sentences of a section', async () => {
  const { ann, ben, biography } = await createDraft();
  const base = { text: 'One. Two. Three.' };
  const answerId = await biography.addAnswer(ben, 'work-day', base.text);
  const editSection = (text) => ann.patch(`${biography.path}/chapters/work`, { sections: [{ answerId, text, base }] });
  await editSection('First. Two. Three.');

  await editSection('One. Two. Third.');

  expect((await biography.fetchChapter(ann, 'work')).sections).toMatchObject([{ text: 'First. Two. Third.' }]);
});

it('refuses an answer past biographyLength with BIOGRAPHY_FULL', async () => {
  const { app, ann, answerId } = await createDraft();
  app.database.run('UPDATE answers SET text = :text WHERE id = :answerId', {
    answerId,
    text: 'a'.repeat(LIMITS.biographyLength - 20),
  });
  const input = { promptId: 'work-day', subjectPersonId: ann.personId, text: 'Up at five, every morning.' };

  expect((await ann.post(`${ann.familyPath}/answers`, input)).body.code).toBe('BIOGRAPHY_FULL');
});
