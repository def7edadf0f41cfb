import { generateRandomSignInCode } from '@ghatline/server/core/auth/secrets';

export const DEMO_CODE = '246810';

export const DEMO_LOGINS = {
  admin: { phone: '+919000000001', description: 'Meera Hegde, a club admin' },
  member: { phone: '+919000000002', description: 'Farhan Ali, a member' },
  newRider: { phone: '+919000000003', description: 'a new rider' },
};

function isDemoLogin(phone: string): boolean {
  return Object.values(DEMO_LOGINS).some((login) => login.phone === phone);
}

export function generateDevSignInCode(phone: string): string {
  return isDemoLogin(phone) ? DEMO_CODE : generateRandomSignInCode();
}
