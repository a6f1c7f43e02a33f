/** Apart from the other accounts, because the dev page imports it in the browser. */
export const SAMPLE_STAFF_EMAIL = 'staff@afterglow.example';
