import type { DirectoryProvider } from '@midpath/core';

function buildProvider(
  npi: string,
  details: Omit<DirectoryProvider, 'id' | 'npi'>,
): DirectoryProvider {
  return { id: npi, npi, ...details };
}

// Each NPI passes the Luhn check. Issued numbers start with 1 or 2, so none belongs to anyone.

export const SAMPLE_THERAPIST = buildProvider('0000000014', {
  name: 'Sample Therapist, LCSW',
  role: 'Social Worker, Clinical',
  location: 'Seattle, WA',
  isOrganization: false,
});

export const SAMPLE_PSYCHIATRIST = buildProvider('0000000022', {
  name: 'Sample Psychiatrist, MD',
  role: 'Psychiatry & Neurology, Psychiatry',
  location: 'Portland, OR',
  isOrganization: false,
});

export const SAMPLE_COUNSELOR = buildProvider('0000000030', {
  name: 'Sample Counselor, LPC',
  role: 'Counselor, Mental Health',
  location: 'Austin, TX',
  isOrganization: false,
});

export const SAMPLE_CLINIC = buildProvider('0000000048', {
  name: 'Sample DBT Clinic',
  role: 'Clinic/Center, Adult Mental Health',
  location: 'Seattle, WA',
  isOrganization: true,
});

export const SAMPLE_PROVIDERS = [
  SAMPLE_THERAPIST,
  SAMPLE_PSYCHIATRIST,
  SAMPLE_COUNSELOR,
  SAMPLE_CLINIC,
];
