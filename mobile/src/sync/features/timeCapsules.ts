import type { Schemas } from '../../api/types';
import { applyEdit } from '../edits';
import { addItem, changeItem, changeItems, findMedia, replaceItems } from '../items';
import type { QueryDefinitions, ShownWrite, WriteDefinitions } from '../types';

type Capsule = Schemas['TimeCapsule'];
type CapsuleSummary = Schemas['TimeCapsuleSummary'];
type CapsuleItem = Schemas['TimeCapsuleItem'];

export const TIME_CAPSULE_WRITES = {
  createTimeCapsule: {
    type: 'timeCapsule',
    action: 'create',
    editedBy: 'updateTimeCapsule',
    deletedBy: { operationId: 'deleteTimeCapsule', parameter: 'timeCapsuleId' },
  },
  updateTimeCapsule: { type: 'timeCapsule', action: 'update' },
  deleteTimeCapsule: { type: 'timeCapsule', action: 'delete' },
  addTimeCapsuleItem: {
    type: 'timeCapsuleItem',
    action: 'create',
    editedBy: 'updateTimeCapsuleItem',
    deletedBy: { operationId: 'deleteTimeCapsuleItem', parameter: 'timeCapsuleItemId' },
  },
  updateTimeCapsuleItem: { type: 'timeCapsuleItem', action: 'update', textFields: ['text'] },
  deleteTimeCapsuleItem: { type: 'timeCapsuleItem', action: 'delete' },
} satisfies WriteDefinitions;

function buildCapsule(write: ShownWrite<'createTimeCapsule'>): CapsuleSummary {
  const { body } = write.request;
  return (
    write.response ?? {
      ...body,
      id: write.createdId,
      ownerId: write.accountId,
      ownerPersonId: write.personId,
      status: 'draft',
      // Only a sealed capsule's screen reads it.
      unlockAt: body.unlockDate,
      sealedAt: null,
      createdAt: write.createdAt,
    }
  );
}

function applyToCapsule<Each extends CapsuleSummary>(capsule: Each, write: ShownWrite): Each | undefined {
  if (write.operationId === 'updateTimeCapsule') return applyEdit(capsule, write.request.body);
  return write.operationId === 'deleteTimeCapsule' ? undefined : capsule;
}

function applyToItem(item: CapsuleItem, write: ShownWrite): CapsuleItem | undefined {
  if (write.operationId === 'deleteTimeCapsuleItem') return undefined;
  if (write.operationId !== 'updateTimeCapsuleItem') return item;
  const { text = item.text, mediaId = item.media?.id } = write.request.body;
  return { ...item, text, media: findMedia(write, mediaId, [item.media]) };
}

function applyToDetails(capsule: Capsule, write: ShownWrite): Capsule | undefined {
  if (write.operationId === 'addTimeCapsuleItem' && write.request.path.timeCapsuleId === capsule.id) {
    const { text = '', mediaId } = write.request.body;
    const item = { id: write.response?.id ?? write.createdId, text, media: findMedia(write, mediaId) };
    return replaceItems(capsule, addItem(capsule.items, item, 'last'));
  }
  return changeItem(replaceItems(capsule, changeItems(capsule.items, write, applyToItem)), write, applyToCapsule);
}

export const TIME_CAPSULE_QUERIES = {
  listTimeCapsules: {
    follows: ['timeCapsule'],
    applyWrite(list, write) {
      const isAdded = write.operationId === 'createTimeCapsule';
      const capsules = isAdded
        ? addItem(list.items, buildCapsule(write), 'first')
        : changeItems(list.items, write, applyToCapsule);
      return replaceItems(list, capsules);
    },
  },
  getTimeCapsule: {
    follows: ['timeCapsule', 'timeCapsuleItem'],
    applyWrite: applyToDetails,
    buildUnsentData: (write) =>
      write.operationId === 'createTimeCapsule' ? { ...buildCapsule(write), items: [] } : undefined,
  },
} satisfies QueryDefinitions;
