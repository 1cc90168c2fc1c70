import { createCertification, renewCertification } from '@/api/certifications';
import { addDaysToDate, addMonthsToDate } from '@/lib/dates';
import { toZonedDate } from '@/lib/instants';

import { drawPng, uploadPng } from '../images';
import { DEMO_TIME_ZONE, type DemoDepartment } from './department';

const CPR = { name: 'CPR / AED', issuer: 'American Heart Association', termMonths: 24 };
const EMT = { name: 'EMT Basic', issuer: 'National Registry of EMTs', termMonths: 24 };
const PARAMEDIC = { ...EMT, name: 'Paramedic' };
const HAZMAT = { name: 'Hazmat Operations', issuer: 'State Fire Academy', termMonths: 36 };
const INSTRUCTOR = { ...HAZMAT, name: 'Fire Instructor I', termMonths: 60 };
const DRIVER = { ...INSTRUCTOR, name: 'Driver / Operator' };

const CERTIFICATIONS_BY_HOLDER: Record<string, [type: typeof CPR, daysUntilExpiry: number][]> = {
  'Dana Brandt': [
    [CPR, -12],
    [DRIVER, 610],
  ],
  'Ren Tanaka': [[EMT, 12]],
  'Jo Lindqvist': [[HAZMAT, 30]],
  'Maya Okafor': [
    [INSTRUCTOR, 56],
    [EMT, 297],
  ],
  'Ana Silva': [
    [DRIVER, 233],
    [EMT, 445],
  ],
  'Priya Raman': [[PARAMEDIC, 445]],
  'Eli Thornton': [[INSTRUCTOR, 920]],
};

/** Draws a wallet card: a header band, a portrait box and four lines of text. */
function drawCard() {
  return drawPng(680, 430, (x, y) => {
    if (y < 90) return 0xb91c1c;
    const isInBody = y > 140 && y < 370;
    if (isInBody && x > 40 && x < 220) return 0xcbd5e1;
    const lineIndex = Math.floor((y - 140) / 64);
    const isOnLine = (y - 140) % 64 < 20 && x > 260 && x < 630 - lineIndex * 60;
    return isInBody && isOnLine ? 0x64748b : 0xf8fafc;
  });
}

export async function seedCertifications(department: DemoDepartment) {
  const { admin, trainingOfficer, responder, otherResponders } = department;
  const { client } = trainingOfficer;
  const today = toZonedDate(Date.now(), DEMO_TIME_ZONE);

  function buildFields({ name, issuer, termMonths }: typeof CPR, daysUntilExpiry: number) {
    const expiresOn = addDaysToDate(today, daysUntilExpiry);
    return { name, issuer, issuedOn: addMonthsToDate(expiresOn, -termMonths), expiresOn };
  }

  const holders = [responder, ...otherResponders, trainingOfficer, admin];
  for (const [index, { member }] of holders.entries()) {
    await createCertification(client, {
      memberId: member.id,
      name: member.rank.startsWith('Probationary') ? 'Firefighter I' : 'Firefighter II',
      issuer: 'State Fire Academy',
      issuedOn: addDaysToDate(today, -400 - index * 37),
    });
    for (const [type, daysUntilExpiry] of CERTIFICATIONS_BY_HOLDER[member.name] ?? []) {
      await createCertification(client, {
        memberId: member.id,
        ...buildFields(type, daysUntilExpiry),
      });
    }
  }

  const previous = await createCertification(client, {
    memberId: responder.member.id,
    ...buildFields(CPR, -40),
  });
  await renewCertification(client, previous.id, {
    ...buildFields(CPR, 680),
    photoKey: await uploadPng(client, drawCard()),
  });
}
