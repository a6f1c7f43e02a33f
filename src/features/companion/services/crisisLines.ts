interface RegionalCrisisSupport {
  lines: { name: string; phoneNumber: string }[];
  emergencyNumber: string;
}

export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

// Part of the app bundle, so that the numbers are available offline. Keys are ISO 3166-1 codes.
export const CRISIS_SUPPORT_BY_REGION: Record<string, RegionalCrisisSupport> = {
  AT: { lines: [{ name: 'Telefonseelsorge', phoneNumber: '142' }], emergencyNumber: '112' },
  AU: { lines: [{ name: 'Lifeline', phoneNumber: '13 11 14' }], emergencyNumber: '000' },
  BE: {
    lines: [
      { name: 'Centre de Prévention du Suicide', phoneNumber: '0800 32 123' },
      { name: 'Zelfmoordlijn', phoneNumber: '1813' },
    ],
    emergencyNumber: '112',
  },
  BR: { lines: [{ name: 'CVV', phoneNumber: '188' }], emergencyNumber: '192' },
  CA: {
    lines: [
      { name: 'Suicide Crisis Helpline', phoneNumber: '988' },
      { name: '1 866 APPELLE (Québec)', phoneNumber: '1 866 277 3553' },
    ],
    emergencyNumber: '911',
  },
  CH: { lines: [{ name: 'La Main Tendue', phoneNumber: '143' }], emergencyNumber: '144' },
  DE: {
    lines: [{ name: 'TelefonSeelsorge', phoneNumber: '0800 111 0 111' }],
    emergencyNumber: '112',
  },
  ES: { lines: [{ name: 'Línea 024', phoneNumber: '024' }], emergencyNumber: '112' },
  FR: {
    lines: [
      { name: 'Prévention du suicide', phoneNumber: '3114' },
      { name: 'S.O.S Amitié', phoneNumber: '09 72 39 40 50' },
    ],
    emergencyNumber: '112',
  },
  GB: { lines: [{ name: 'Samaritans', phoneNumber: '116 123' }], emergencyNumber: '999' },
  IE: { lines: [{ name: 'Samaritans', phoneNumber: '116 123' }], emergencyNumber: '112' },
  IN: { lines: [{ name: 'Tele MANAS', phoneNumber: '14416' }], emergencyNumber: '112' },
  LU: { lines: [{ name: 'SOS Détresse', phoneNumber: '45 45 45' }], emergencyNumber: '112' },
  MX: {
    lines: [{ name: 'Línea de la Vida', phoneNumber: '800 911 2000' }],
    emergencyNumber: '911',
  },
  NL: { lines: [{ name: '113 Zelfmoordpreventie', phoneNumber: '113' }], emergencyNumber: '112' },
  NZ: { lines: [{ name: 'Need to Talk?', phoneNumber: '1737' }], emergencyNumber: '111' },
  US: {
    lines: [{ name: 'Suicide & Crisis Lifeline', phoneNumber: '988' }],
    emergencyNumber: '911',
  },
  ZA: { lines: [{ name: 'SADAG', phoneNumber: '0800 567 567' }], emergencyNumber: '112' },
};
