import { seedDemoDepartment } from '@dev/seed';

export default async function seedTestStack() {
  await seedDemoDepartment(process.env.E2E_SERVER_URL!, new URL(process.env.E2E_DATABASE_URL!));
}
