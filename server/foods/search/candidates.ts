import { and, isNotNull, isNull, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import type { Database } from '../../db/database';
import {
  catalogueTerms,
  catalogueFoods as foods,
} from '../../db/schema/catalogue';
import type { QueryVariant, QueryWord } from './query';
import { generateEdits } from './spelling';
import { isUnspacedScript, stemWord } from './terms';

const GENERIC_CANDIDATE_COUNT = 120;
/** These two approximate ranking.ts, to choose the generic candidates. */
const SUBJECT_BONUS = 2;
const WHOLE_WORD_BONUS = 3;
const PRODUCT_CANDIDATE_COUNT = 60;
/** Bounds the rows read for a word that thousands of products have. */
const PRODUCT_SCAN_LIMIT = 1_000;
/** A shorter prefix would read a large part of the product index. */
const MIN_PRODUCT_PREFIX_LENGTH = 3;
const CORRECTABLE_WORD = /^[a-z]{3,20}$/;
const MIN_CORRECTED_PREFIX_LENGTH = 6;

// Terms hold only letters, marks and digits, so they need no tsquery quoting.
const listLexemes = ({ term, prefix, corrections }: QueryWord, weight = '') => [
  ...[term, ...corrections].map(lexeme => `${lexeme}:${weight}`),
  ...(prefix ? [`${prefix}:*${weight}`] : []),
];

const formatTsquery = (wordLists: QueryWord[][]) =>
  wordLists
    .map(words =>
      words.map(word => `(${listLexemes(word).join(' | ')})`).join(' & '),
    )
    .join(' | ');

const matchTsquery = (placeholder: string) =>
  sql`${foods.terms} @@ ${sql.placeholder(placeholder)}::tsquery`;

const removePrefix = (word: QueryWord) => ({ ...word, prefix: null });

const isSelective = ({ prefix }: QueryWord) =>
  !prefix ||
  prefix.length >= MIN_PRODUCT_PREFIX_LENGTH ||
  isUnspacedScript(prefix);

/** The index lookups of a search. Each returns a bounded number of rows. */
export function createCandidateFinder(db: Database) {
  const genericQuery = db
    .select()
    .from(foods)
    .where(and(isNull(foods.gtin), matchTsquery('allWords')))
    .orderBy(
      sql`${foods.baseCost}
        - ${SUBJECT_BONUS} * (${matchTsquery('subject')})::int
        - ${WHOLE_WORD_BONUS} * (${matchTsquery('wholeWords')})::int`,
      foods.externalId,
    )
    .limit(GENERIC_CANDIDATE_COUNT)
    .prepare('');

  const products = db
    .select()
    .from(foods)
    .where(
      and(
        isNotNull(foods.gtin),
        matchTsquery('indexedWords'),
        // The function form of @@ filters rows without using the index.
        sql`ts_match_vq(${foods.terms}, ${sql.placeholder('allWords')}::tsquery)`,
      ),
    )
    .limit(PRODUCT_SCAN_LIMIT)
    .as('products');
  const productQuery = db
    .select()
    .from(products)
    .orderBy(products.baseCost, products.externalId)
    .limit(PRODUCT_CANDIDATE_COUNT)
    .prepare('');

  const selectProducts = (wordLists: QueryWord[][]) =>
    productQuery.execute({
      allWords: formatTsquery(wordLists),
      indexedWords: formatTsquery(
        wordLists.map(words =>
          words.some(isSelective)
            ? words.filter(isSelective)
            : words.map(removePrefix),
        ),
      ),
    });

  return {
    findGenericFoods(variants: QueryVariant[]) {
      const wordLists = variants.map(variant => variant.words);
      return genericQuery.execute({
        allWords: formatTsquery(wordLists),
        wholeWords: formatTsquery(
          wordLists.map(words => words.map(removePrefix)),
        ),
        subject: wordLists
          .flat()
          .flatMap(word => listLexemes(word, 'A'))
          .join(' | '),
      });
    },

    /** Whole words are tried first, so that "marshmallow" cannot displace "Mars". */
    async findProducts(variants: QueryVariant[]) {
      const wordLists = variants.map(variant => variant.words);
      const wholeWordMatches = await selectProducts(
        wordLists.map(words => words.map(removePrefix)),
      );
      if (wholeWordMatches.length === PRODUCT_CANDIDATE_COUNT)
        return wholeWordMatches;
      return uniqBy(
        [...wholeWordMatches, ...(await selectProducts(wordLists))],
        row => row.externalId,
      );
    },

    /** Catalogue terms one edit from `word`, or that start with a long edit of it. */
    async findCorrections(word: QueryWord): Promise<string[]> {
      if (!word.prefix || !CORRECTABLE_WORD.test(word.prefix)) return [];
      const edits = generateEdits(word.prefix).map(stemWord);
      const { term } = catalogueTerms;
      const { rows } = await db.execute<{ term: string }>(sql`
        select distinct successor.term
        from unnest(${sql.param(edits)}::text[]) as edit,
          lateral (
            select ${term} from ${catalogueTerms}
            where ${term} >= edit order by ${term} limit 1
          ) as successor
        where successor.term = edit
          or (length(edit) >= ${MIN_CORRECTED_PREFIX_LENGTH}
            and starts_with(successor.term, edit))`);
      return rows.map(row => row.term);
    },
  };
}
