/** The status that a cast gives its shoot: confirmed once anyone is. Null for an empty cast. */
export function standingOf({ memberIds, optionIds }) {
  if (memberIds.length === 0) return null;
  return optionIds.length === memberIds.length ? 'option' : 'confirmed';
}

/** `shoot` with the cast `memberIds`, of whom those that pass `isOnOption` are on option. */
export function withCast(shoot, memberIds, isOnOption) {
  const cast = { memberIds, optionIds: memberIds.filter(isOnOption) };
  const status = shoot.status === 'cancelled' ? shoot.status : (standingOf(cast) ?? shoot.status);
  const ownCalls = shoot.ownCalls.filter(({ memberId }) => memberIds.includes(memberId));
  return { ...shoot, ...cast, status, ownCalls };
}

/** `shoot` with the fields that follow from its others, by which staff's lists find it. */
export function withFlags(shoot) {
  const { kind, status, memberIds, optionIds, photoLinks } = shoot;
  return {
    ...shoot,
    photoUrl: photoLinks[0]?.url ?? null,
    hasOptions: status !== 'cancelled' && optionIds.length > 0,
    awaitsPhotos: kind === 'shoot' && status === 'confirmed' && memberIds.length > 0 && photoLinks.length === 0,
  };
}
