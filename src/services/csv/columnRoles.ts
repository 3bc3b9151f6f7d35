import type { ColumnRole } from './types';

export const AMOUNT_ROLES: ColumnRole[] = [
  'amount',
  'expenseAmount',
  'incomeAmount',
];

/** Roles that several columns can have at once. */
export const REPEATABLE_ROLES: ColumnRole[] = ['note', 'tags', 'ignore'];

export function listColumnIndexes(
  columnRoles: ColumnRole[],
  ...roles: ColumnRole[]
): number[] {
  return columnRoles.flatMap((role, index) =>
    roles.includes(role) ? [index] : [],
  );
}

/** Sets the role of one column and clears the columns that conflict with it. */
export function assignColumnRole(
  columnRoles: ColumnRole[],
  columnIndex: number,
  newRole: ColumnRole,
): ColumnRole[] {
  return columnRoles.map((role, index) => {
    if (index === columnIndex) {
      return newRole;
    }
    return areRolesExclusive(role, newRole) ? 'ignore' : role;
  });
}

export function findMissingRole(
  columnRoles: ColumnRole[],
): 'date' | 'amount' | null {
  if (!columnRoles.includes('date')) {
    return 'date';
  }
  return columnRoles.some(role => AMOUNT_ROLES.includes(role))
    ? null
    : 'amount';
}

function areRolesExclusive(first: ColumnRole, second: ColumnRole): boolean {
  if (first === second) {
    return !REPEATABLE_ROLES.includes(first);
  }
  const roles = [first, second];
  return (
    roles.includes('amount') && roles.every(role => AMOUNT_ROLES.includes(role))
  );
}
