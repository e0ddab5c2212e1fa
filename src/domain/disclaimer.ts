export const DISCLAIMER =
  'Evendraw is a planning and tracking tool. It gives no financial, tax or investment advice. Its figures come from what you enter, and no estimate is a promise that your savings will last.';
