import type { HandlerTable } from '../http/handler';
import { answerQuestion } from './answer-question';
import { listHistoryPage, saveQuery } from './history';
import { readQuestion } from './read-question';

export const assistantHandlers = {
  async askAssistant(context, input) {
    const question = await readQuestion(context, input);
    const { intent, userId, siteId, startDate, endDate } = question.parsed;
    return saveQuery(context, {
      ...(await answerQuestion(context, question)),
      id: input.id,
      managerId: context.user.id,
      managerSiteIds: context.user.siteIds,
      question: input.question,
      filters: { intent, userId, siteId, startDate, endDate },
      askedAt: context.now,
    });
  },

  listAssistantQueries: (context, { cursor }) =>
    listHistoryPage(context, cursor),
} satisfies HandlerTable;
