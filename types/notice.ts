export type Severity = 'error' | 'warning' | 'success';

export type Notice = { severity: Severity; message: string };
