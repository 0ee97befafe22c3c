export const ADMIN = ['admin'];
export const STAFF = ['staff', 'admin'];
export const MEMBERS = ['member', 'organiser'];
export const SIGNED_IN = ['player', 'invitee', 'otherStaff', ...MEMBERS, ...STAFF];
export const ROLES = ['nobody', ...SIGNED_IN];
