import { createInterface } from 'node:readline';
import { planTreatment } from '../services/dosing/plan-treatment';
import { planRequestSchema, type Plan } from '../types/plan';

const LONGEST_LINE = 100_000;

function answer(line: string): Plan | { error: string } {
  if (line.length > LONGEST_LINE) return { error: `The line is over ${LONGEST_LINE} characters.` };
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch (error) {
    return { error: `The line is not JSON: ${(error as SyntaxError).message}` };
  }
  const request = planRequestSchema.safeParse(json);
  if (!request.success) {
    const issues = request.error.issues.map(
      ({ path, message }) => `${path.join('.') || 'request'}: ${message}`,
    );
    return { error: issues.join('; ') };
  }
  const result = planTreatment(request.data);
  return 'refused' in result ? { error: 'The test has no reading and nothing wrong.' } : result;
}

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (text) => {
  const line = text.trim();
  if (line) console.log(JSON.stringify(answer(line)));
});
