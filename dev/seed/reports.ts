import { randomUUID } from 'node:crypto';
import { reviewReport } from '@shiftlark/functions/reports/review-report';
import {
  submitIncident,
  submitRefusedSale,
} from '@shiftlark/functions/reports/submit-report';
import type { SeededOrg } from './org';
import { createPastContext } from './past-context';

const INCIDENTS = [
  {
    staffIndex: 0,
    daysAgo: 16,
    time: '11:20',
    fields: {
      location: 'Laundry room',
      description:
        'The left-hand washing machine leaked across the floor during a cycle. I switched it off, mopped up and put out the wet floor sign. Nobody was hurt.',
    },
    review: {
      status: 'closed',
      note: 'The door seal has been replaced. Thanks for acting so quickly.',
    },
  },
  {
    staffIndex: 1,
    daysAgo: 6,
    time: '23:35',
    fields: {
      location: 'Garden door, ground floor',
      description:
        'Found the garden door unlatched on my night round. Everyone was accounted for. The latch doesn’t catch unless you pull it hard.',
    },
    review: {
      status: 'reviewed',
      note: 'A locksmith is booked. Please check it on every round until then.',
    },
  },
  {
    staffIndex: 0,
    daysAgo: 1,
    time: '14:45',
    fields: {
      location: 'Front entrance',
      description:
        'A visitor tripped on the curled edge of the entrance mat and caught herself on the handrail. She said she wasn’t hurt. I’ve taped the edge down for now.',
      peopleInvolved: 'A visitor. Priya Nair saw it happen.',
    },
    review: null,
  },
] as const;

const REFUSED_SALES = [
  {
    staffIndex: 0,
    daysAgo: 9,
    time: '15:10',
    fields: {
      productCategory: 'alcohol',
      refusalReason: 'no_id',
      customerDescription: 'Visitor at the café bar, about 19, grey hoodie',
    },
  },
  {
    staffIndex: 3,
    daysAgo: 2,
    time: '12:25',
    fields: { productCategory: 'lottery', refusalReason: 'under_age' },
  },
] as const;

export async function seedReports(seededOrg: SeededOrg): Promise<void> {
  const { context, staff, manager } = seededOrg;
  const { incidents, refusedSales } = context.org.features;

  function createSubmission({
    staffIndex,
    daysAgo,
    time,
  }: {
    staffIndex: number;
    daysAgo: number;
    time: string;
  }) {
    const author = staff[staffIndex]?.user ?? manager;
    return [
      createPastContext(seededOrg, author, daysAgo, time),
      { id: randomUUID(), siteId: author.siteIds[0] ?? '' },
    ] as const;
  }

  for (const incident of incidents ? INCIDENTS : []) {
    const [authorContext, ids] = createSubmission(incident);
    await submitIncident(authorContext, { ...ids, ...incident.fields });
    if (incident.review) {
      await reviewReport(
        createPastContext(seededOrg, manager, incident.daysAgo - 1, '09:40'),
        { reportId: ids.id, ...incident.review },
      );
    }
  }
  for (const refusedSale of refusedSales ? REFUSED_SALES : []) {
    const [authorContext, ids] = createSubmission(refusedSale);
    await submitRefusedSale(authorContext, { ...ids, ...refusedSale.fields });
  }
}
