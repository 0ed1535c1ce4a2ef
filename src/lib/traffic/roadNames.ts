/** Words that feeds and maps write differently, and that many roads share. */
const GENERIC_WORDS = new Set(
  [
    'n s e w north south east west northbound southbound eastbound westbound and the old',
    'st street rd road ave avenue blvd boulevard dr drive ln lane way pkwy parkway trl trail',
    'hwy highway fwy freeway route loop state county i us sr',
  ].flatMap((line) => line.split(' ')),
);

function getDistinctiveWords(name: string): string[] {
  const words = name.toLowerCase().split(/[^\p{L}\p{N}]+/u);
  // Two letters before a number are a state: "AZ 260" is the feed's "SR-260".
  return words.filter(
    (word, index) =>
      word !== '' &&
      !GENERIC_WORDS.has(word) &&
      !(/^[a-z]{2}$/.test(word) && /^\d/.test(words[index + 1] ?? '')),
  );
}

/** False only when both sides name a road and the names share no distinctive word. */
export function canBeSameRoad(alertRoadName: string, routeRoadNames: readonly string[]): boolean {
  const alertWords = getDistinctiveWords(alertRoadName);
  const routeWords = routeRoadNames.flatMap(getDistinctiveWords);
  if (alertWords.length === 0 || routeWords.length === 0) return true;
  return alertWords.some((word) => routeWords.includes(word));
}
