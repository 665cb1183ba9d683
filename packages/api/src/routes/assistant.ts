import {
  assistantQuestionSchema,
  type AssistantQuery,
} from '@shiftlark/domain/assistant-chat';
import { cursorSchema, type Page } from '@shiftlark/domain/common';
import { object } from 'yup';
import { declareResponse, type RouteTable } from '../route';

export const assistantRoutes = {
  askAssistant: {
    method: 'POST',
    path: '/assistant/queries',
    role: 'manager',
    feature: 'assistant',
    hourlyRateLimit: 300,
    input: assistantQuestionSchema,
    response: declareResponse<AssistantQuery>(),
  },
  listAssistantQueries: {
    method: 'GET',
    path: '/assistant/queries',
    role: 'manager',
    feature: 'assistant',
    input: object({ cursor: cursorSchema }),
    response: declareResponse<Page<AssistantQuery>>(),
  },
} satisfies RouteTable;
