export type SpfTerm = { text: string; qualifier: string; name: string; argument: string };

const TERM_PATTERN = /^([+~?-]?)([a-z][\w.-]*)(?:[:=]|(?=\/)|$)(.*)$/i;

const RESULTS_BY_QUALIFIER: Record<string, string> = {
  '+': 'Allow',
  '-': 'Reject',
  '~': 'Soft fail',
  '?': 'No opinion on',
};

export function parseTerm(text: string): SpfTerm {
  const [, qualifier, name = '', argument = ''] = TERM_PATTERN.exec(text) ?? [];
  return { text, qualifier: qualifier || '+', name: name.toLowerCase(), argument };
}

/** `a` and `mx` default to the record's own domain, and may end in a prefix length. */
function describeDomain(argument: string): string {
  const [domain, ...prefixLengths] = argument.split('/');
  const widening = prefixLengths.length > 0 ? `, widened to /${prefixLengths.join('/')}` : '';
  return (domain || 'this domain') + widening;
}

function describeSenders({ name, argument }: SpfTerm): string | null {
  switch (name) {
    case 'all':
      return 'all other senders';
    case 'ip4':
    case 'ip6':
      return `mail from ${argument}`;
    case 'include':
      return `the senders that ${argument} allows`;
    case 'a':
      return `the addresses of ${describeDomain(argument)}`;
    case 'mx':
      return `the mail servers of ${describeDomain(argument)}`;
    case 'ptr':
      return `senders whose reverse DNS name is under ${describeDomain(argument)}`;
    case 'exists':
      return `any sender if ${argument} resolves`;
    default:
      return null;
  }
}

/** Explains a mechanism or modifier of RFC 7208. Returns null if `term` is neither. */
export function explainTerm(term: SpfTerm): string | null {
  if (/^[\w.-]+=/.test(term.text)) {
    if (term.name === 'redirect') return `Use the policy of ${term.argument}`;
    return term.name === 'exp'
      ? `Explain rejections with the text at ${term.argument}`
      : 'Ignored by receivers';
  }
  const senders = describeSenders(term);
  return senders && `${RESULTS_BY_QUALIFIER[term.qualifier]} ${senders}`;
}
