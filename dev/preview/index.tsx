import '@expo/metro-runtime';
import { App } from '@garbi/mobile/App';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { previewServices } from './src/preview-services';
import { startPhoneSync } from './src/simulated-phone';

function PreviewApp(): ReactNode {
  return <App services={previewServices} />;
}

void startPhoneSync().then(() => registerRootComponent(PreviewApp));
