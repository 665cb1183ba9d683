import type { AssistantQuery } from '@shiftlark/domain/assistant-chat';
import { declareCollection } from './declare-collection';

export interface AssistantQueryRecord extends AssistantQuery {
  /** Whether the manager still has all of `managerSiteIds`; queries filter on it by equality. */
  isVisible: boolean;
}

export const assistantCollections = {
  assistantQueries: declareCollection<AssistantQueryRecord>(),
};
