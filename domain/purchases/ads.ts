const CARDS_PER_AD = 8;

/** Whether a banner follows the card at this index. */
export function adFollows(cardIndex: number): boolean {
  return (cardIndex + 1) % CARDS_PER_AD === 0;
}
