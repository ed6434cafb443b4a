import '@fontsource-variable/inter/index.css';
import './global.css';
import type { Metadata } from 'next';
import { connection } from 'next/server';
import type { ReactNode } from 'react';
import { ApiProvider } from '../api/ApiProvider';
import logo from '../assets/logo.svg';
import { ToastProvider } from '../ui/ToastProvider';
import { THEME_CSS } from './theme-css';

export const metadata: Metadata = { icons: logo.src, robots: { index: false } };

export async function RootLayout({ children }: { children: ReactNode }): Promise<ReactNode> {
  // Defers rendering to request time, so that one build serves any `API_URL`.
  await connection();
  const apiUrl = process.env.API_URL;
  if (!apiUrl)
    throw new Error('API_URL is not set; expected the origin of the API, such as https://api.example.com');

  return (
    <html lang="en-GB">
      <head>
        <style>{THEME_CSS}</style>
      </head>
      <body>
        <ApiProvider apiUrl={apiUrl}>
          <ToastProvider>{children}</ToastProvider>
        </ApiProvider>
      </body>
    </html>
  );
}
