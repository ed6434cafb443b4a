/** Returns the vehicle's plate for use in a sentence, where it must not break across lines. */
export function formatPlate({ plate }: { plate: string }): string {
  return plate.replaceAll(' ', '\u00A0');
}
