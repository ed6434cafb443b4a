'use client';

export { ErrorPage as default } from '../src/shell/ErrorPage';
