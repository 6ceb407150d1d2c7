// A calendar day as a moment that no change of clocks can push into another day.
export const noonOf = (day: string): Date => new Date(`${day}T12:00:00`);
