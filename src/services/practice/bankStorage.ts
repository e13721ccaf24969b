// Android cannot read a stored value over about 2 MB, so each subtopic has its own key.
import type { UserStorage } from '@/services/userStorage';
import type { CachedQuestion, QuestionBank } from '@/types/practice';

const INDEX_KEY = 'bank:index';
const FORMAT_VERSION = 1;

interface BankIndex extends Omit<QuestionBank, 'questions'> {
  version: number;
  /** The subtopics that have a key. */
  storedSubtopics: string[];
}

/** Returns null when the stored bank is absent, unreadable or in another format version. */
export async function loadStoredBank(storage: UserStorage): Promise<QuestionBank | null> {
  try {
    const { version, storedSubtopics, ...outline } = await readJson<BankIndex>(storage, INDEX_KEY);
    if (version !== FORMAT_VERSION) return null;
    const groups = await Promise.all(
      storedSubtopics.map((code) => readJson<CachedQuestion[]>(storage, getSubtopicKey(code))),
    );
    const questions = new Map(groups.flat().map((question) => [question.id, question]));
    return { ...outline, questions };
  } catch {
    return null;
  }
}

export async function saveBank(
  storage: UserStorage,
  { questions, ...outline }: QuestionBank,
  changedSubtopics: ReadonlySet<string>,
): Promise<void> {
  const allQuestions = [...questions.values()];
  await Promise.all(
    [...changedSubtopics].map((code) => {
      const group = allQuestions.filter(({ subtopic }) => subtopic === code);
      return storage.setItem(getSubtopicKey(code), JSON.stringify(group));
    }),
  );
  // The index holds the cursor and is written last, so an interrupted save is repeated.
  const storedSubtopics = [...new Set(allQuestions.map(({ subtopic }) => subtopic))];
  const index: BankIndex = { ...outline, version: FORMAT_VERSION, storedSubtopics };
  await storage.setItem(INDEX_KEY, JSON.stringify(index));
}

function getSubtopicKey(code: string): string {
  return `bank:subtopic:${code}`;
}

async function readJson<Value>(storage: UserStorage, key: string): Promise<Value> {
  const text = await storage.getItem(key);
  if (text === null) throw new Error(`storage has no value for key "${key}"`);
  return JSON.parse(text);
}
