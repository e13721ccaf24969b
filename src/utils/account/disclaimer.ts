export const INDEPENDENCE_DISCLAIMER =
  'Longeron is an independent study aid. It is not affiliated with the FAA or any government, and it is not the real test.';
