import { randomUUID } from 'node:crypto';
import { server } from '../../support/api-test';

/** Advances the clock by a second, so that the history has a defined order. */
export function askQuestion(manager, question, fields = {}) {
  server.advanceMinutes(1 / 60);
  return manager.api.askAssistant({ id: randomUUID(), question, ...fields });
}

/** Returns the answer's text, then each row as `title | detail | value`. */
export async function getAnswerLines(manager, question) {
  const { answer, rows } = await askQuestion(manager, question);
  return [
    answer,
    ...rows.map(({ title, detail, value }) =>
      [title, detail, value].filter(Boolean).join(' | '),
    ),
  ];
}

export async function createTeam(orgFields = {}) {
  const org = await server.createOrg(orgFields);
  const [manager, amara, tom, admin] = await Promise.all([
    org.createManager({ name: 'Helen Marsden' }),
    org.createEmployee({ name: 'Amara Okafor' }),
    org.createEmployee({ name: 'Tom Baker' }),
    org.createAdmin(),
  ]);
  return { org, manager, amara, tom, admin };
}
