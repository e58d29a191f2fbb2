export const MEMBER_STATUSES = ['active', 'invited', 'deactivated'];

/** An invitation has no userId until its email signs in. */
export function getMemberStatus(member) {
  if (!member.active) {
    return 'deactivated';
  }
  return member.userId ? 'active' : 'invited';
}
