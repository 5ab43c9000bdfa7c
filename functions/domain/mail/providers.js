const DOMAINS_BY_SERVER = {
  'imap.gmail.com': ['gmail.com', 'googlemail.com'],
  'imap.mail.me.com': ['icloud.com', 'me.com', 'mac.com'],
  'imap.mail.yahoo.com': ['yahoo.com', 'yahoo.co.uk', 'yahoo.es', 'ymail.com'],
  'outlook.office365.com': ['outlook.com', 'hotmail.com', 'live.com'],
  'imap.aol.com': ['aol.com'],
  'imap.fastmail.com': ['fastmail.com'],
  'imap.zoho.com': ['zoho.com', 'zohomail.com'],
  'imap.gmx.com': ['gmx.com'],
  'imap.gmx.net': ['gmx.de', 'gmx.net'],
  'imap.web.de': ['web.de'],
  'imap.qq.com': ['qq.com', 'foxmail.com'],
  'imap.163.com': ['163.com'],
  'imap.126.com': ['126.com'],
};

/** The IMAP server of a common provider's address, or '' for any other. */
export function serverFor(address) {
  const [, domain] = address.trim().toLowerCase().split('@');
  return (
    Object.keys(DOMAINS_BY_SERVER).find((server) => DOMAINS_BY_SERVER[server].includes(domain)) ??
    ''
  );
}
