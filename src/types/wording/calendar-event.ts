// What a calendar shows of a booking or match. It names nobody, since other services read it.
interface Game {
  centreName: string;
  addressText: string;
  pitchName: string;
}

export const eventWordingOf = ({ centreName, addressText, pitchName }: Game) => ({
  title: `Football: ${pitchName}, ${centreName}`,
  location: `${centreName}, ${addressText}`,
});
