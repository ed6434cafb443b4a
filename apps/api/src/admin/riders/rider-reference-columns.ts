import { users } from '../../database/schema';

export const riderReferenceColumns = { id: users.id, fullName: users.fullName, email: users.email };
