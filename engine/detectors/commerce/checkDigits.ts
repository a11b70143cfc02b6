/** The GS1 mod-10 check digit that follows `digits`. The weights are 3 and 1, from the right. */
export function calculateGs1CheckDigit(digits: string): string {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (sum % 10)) % 10);
}

export function hasValidGs1CheckDigit(digits: string): boolean {
  return digits.endsWith(calculateGs1CheckDigit(digits.slice(0, -1)));
}

/** The mod-11 check character that follows the nine `digits` of an ISBN-10. */
export function calculateIsbn10CheckDigit(digits: string): string {
  const sum = [...digits].reduce((total, digit, index) => total + Number(digit) * (index + 1), 0);
  return '0123456789X'.charAt(sum % 11);
}

export function hasValidLuhnCheckDigit(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return total + (product > 9 ? product - 9 : product);
  }, 0);
  return sum % 10 === 0;
}
