/** The account that `SEED_DEMO_ACCOUNT` fills with a month of practice. */
export const DEMO_CREDENTIALS = { email: 'demo@offcuff.test', password: 'offcuff-demo' };
