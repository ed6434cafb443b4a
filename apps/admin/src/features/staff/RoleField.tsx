import { STAFF_ROLES } from '@garbi/shared/admin/staff';
import type { ReactNode } from 'react';
import type { UseFormRegisterReturn } from 'react-hook-form';
import { Choice } from '../../ui/Choice';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { ROLE_TEXTS } from './staff-roles';

export function RoleField(inputProps: UseFormRegisterReturn): ReactNode {
  return (
    <ChoiceGroup label="Role">
      {STAFF_ROLES.map((role) => (
        <Choice key={role} type="radio" value={role} {...ROLE_TEXTS[role]} {...inputProps} />
      ))}
    </ChoiceGroup>
  );
}
