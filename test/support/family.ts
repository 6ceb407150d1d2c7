// A signed-in account, calling the API.
import type { Grade, Profile } from '@pupitre/core';
import { randomUUID } from 'node:crypto';
import { createClient } from './client';

export const newAddress = () => `famille.${randomUUID().slice(0, 8)}@example.org`;

export async function actAsFamily(url: string, token: string) {
  const client = createClient(url, token);
  const { id: accountId, email } = (await client.get('/me')).body;

  async function addProfile(
    name = 'Léa',
    grade: Grade = '4e',
    specialities: string[] = [],
  ): Promise<Profile> {
    const { status, body } = await client.post('/profiles', { id: randomUUID(), name, grade, specialities });
    if (status !== 200) throw new Error(body.message);
    return body;
  }

  return { ...client, token, email, accountId, addProfile };
}
