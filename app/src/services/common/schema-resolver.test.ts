import { expect, test } from 'vitest';
import { array, number, object, string } from 'yup';
import { createSchemaResolver } from './schema-resolver';

const schema = object({
  name: string().trim().required('Enter a name').min(2, 'Too short'),
  breaks: array(object({ minutes: number().min(1, 'Too few') })).max(
    1,
    'Too many',
  ),
});

test('valid input resolves to the cast values', async () => {
  expect(
    await createSchemaResolver(schema)({
      name: ' Amy ',
      breaks: [{ minutes: '5' }],
    }),
  ).toEqual({
    values: { name: 'Amy', breaks: [{ minutes: 5 }] },
    errors: {},
  });
});

test('each field, array and element has its first error', async () => {
  const { errors } = await createSchemaResolver(schema)({
    name: '',
    breaks: [{ minutes: 5 }, { minutes: 0 }],
  });
  expect(
    [errors.name, errors.breaks, errors.breaks[1].minutes].map(
      ({ message }) => message,
    ),
  ).toEqual(['Enter a name', 'Too many', 'Too few']);
});

test('an error of the whole object blocks submission', async () => {
  const { errors } = await createSchemaResolver(
    schema.test('never', 'Invalid', () => false),
  )({ name: 'Amy' });
  expect(errors.form.message).toBe('Invalid');
});
