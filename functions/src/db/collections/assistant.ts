import type { AssistantQuery } from '@shiftlark/domain/assistant-chat';
import { declareCollection } from './declare-collection';

export const assistantCollections = {
  assistantQueries: declareCollection<AssistantQuery>(),
};
