export const DEV_PORTS = { api: 3000, backOffice: 3001, metro: 8081, preview: 8082 } as const;
