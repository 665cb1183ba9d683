import type { User } from '@shiftlark/domain/org';
import { createPageWriter, formatPayrollName } from './page-writer';
import { formatPence, getHourlyRatePence } from './payslip';

export interface TextDocument {
  title: string;
  /** Paragraphs by heading. */
  sections: Record<string, string>;
}

export async function createTextPdf(
  issuerName: string,
  { title, sections }: TextDocument,
): Promise<Uint8Array> {
  const { addHeading, addParagraph, savePdf } = await createPageWriter(
    issuerName,
    title,
  );
  for (const [index, [heading, paragraph]] of Object.entries(
    sections,
  ).entries()) {
    addHeading(`${index + 1}. ${heading}`);
    addParagraph(paragraph);
  }
  return savePdf();
}

export function createContract(orgName: string, user: User): TextDocument {
  return {
    title: 'Contract of employment',
    sections: {
      Parties: `This statement sets out the main terms on which ${orgName} employs ${formatPayrollName(user.name)}. It replaces any earlier statement, and your continuous service is not affected.`,
      'Place of work':
        'You will normally work at the site shown on your rota. We may ask you to work at another of our sites within reasonable travelling distance, and will repay any extra travel costs.',
      Hours: `You will normally work ${user.workingDays.length} shifts a week, which may include weekends and bank holidays. We aim to publish the rota two weeks ahead. You must clock in and out of every shift and every break.`,
      Pay: `Your basic rate is ${formatPence(getHourlyRatePence(user))} an hour. You are paid monthly by bank transfer on the 28th. Breaks are unpaid. We review pay each April.`,
      Holiday:
        'You are entitled to 5.6 weeks of paid holiday in each leave year, in proportion to the days you work. Ask for holiday in advance, and wait for approval before you book travel.',
      Sickness:
        'Tell your manager as early as you can, and before your shift starts. You can certify the first seven calendar days yourself. After that we need a fit note.',
      Pension:
        'If you are eligible, we will enrol you in our workplace pension scheme and write to you with the contribution rates and how to opt out.',
      Training:
        'You must complete the training that your role requires. We pay for it, and the time counts as working time.',
      Confidentiality:
        'You must not share personal or commercial information that you learn at work, during or after your employment. This does not limit your right to make a protected disclosure.',
      Notice:
        'You must give four weeks’ notice in writing. We will give you four weeks, or one week for each complete year of service up to twelve, whichever is longer.',
      'Grievances and discipline':
        'Raise any concern with your manager first. The grievance and disciplinary procedures, including your right of appeal, are in the staff handbook.',
    },
  };
}

export function createFirstAidCertificate(user: User): TextDocument {
  return {
    title: 'First aid certificate',
    sections: {
      Holder: formatPayrollName(user.name),
      Qualification:
        'Level 3 Award in Emergency First Aid at Work, assessed by practical demonstration and a written paper.',
      Validity:
        'This certificate is valid for three years from the date of the assessment.',
    },
  };
}

export const FIRE_SAFETY_POLICY: TextDocument = {
  title: 'Fire safety policy',
  sections: {
    'If you find a fire':
      'Raise the alarm at the nearest call point and call 999. Use an extinguisher only if you are trained and your way out is clear.',
    'When the alarm sounds':
      'Follow the instructions of the person in charge of the shift. Help others to the nearest safe area, close doors behind you, and do not use a lift.',
    'On every shift':
      'Keep escape routes clear and fire doors shut. Clock in when you arrive, because the roll call uses the list of who is in.',
    'Tests and drills':
      'The alarm is tested every Tuesday at 10:00. Everyone takes part in at least two drills a year.',
  },
};

export const DATA_PROTECTION_POLICY: TextDocument = {
  title: 'Data protection policy',
  sections: {
    'Using personal information':
      'Look at a record only when your work needs it. Do not take records home, and lock screens and cabinets when you leave them.',
    'Phones and social media':
      'Do not keep photos of the people we serve on your own phone, and never post about them or about colleagues without their written permission.',
    'Requests for information':
      'Pass any request for someone’s records to your manager on the same day, whoever it comes from.',
    'If something goes wrong':
      'Tell your manager at once if information is lost or sent to the wrong person. We may have to report it within 72 hours.',
  },
};
