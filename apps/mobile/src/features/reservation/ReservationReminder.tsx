export function ReservationReminder(): null {
  return null;
}
