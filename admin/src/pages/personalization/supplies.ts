import type { Motif } from '@giftshop/contract/personalization/design';
import type { Supplies } from '@giftshop/contract/personalization/engine/draw';
import { openTypeface } from '@giftshop/contract/personalization/engine/typeface';
import { needsOf } from '@giftshop/contract/personalization/needs';
import type { DraftArtwork } from '@giftshop/contract/personalization/staff-schemas';
import { useQueries } from '@tanstack/react-query';
import { api } from '../../services/api';

const unchanging = { staleTime: 'static', structuralSharing: false } as const;

/** Loads the fonts and motifs that the artwork uses. `missing` names those that could not be had. */
export function useSupplies({ design, preset }: DraftArtwork): Supplies & { missing: string[] } {
  const { fonts, motifIds } = needsOf(design, preset);
  const typefaces = useQueries({
    queries: fonts.map((name) => ({
      ...unchanging,
      queryKey: ['typeface', name],
      async queryFn() {
        const { data } = await api.get<Blob>(`/admin/fonts/${name}`, { responseType: 'blob' });
        return openTypeface(name, new Uint8Array(await data.arrayBuffer()));
      },
    })),
  });
  const motifs = useQueries({
    queries: motifIds.map((id) => ({
      ...unchanging,
      queryKey: ['motif', id],
      queryFn: async () => (await api.get<Motif>(`/motifs/${id}`)).data,
    })),
  });
  return {
    fonts: Object.fromEntries(fonts.map((name, index) => [name, typefaces[index]?.data])),
    motifs: Object.fromEntries(motifIds.map((id, index) => [id, motifs[index]?.data])),
    missing: [
      ...fonts.filter((_, index) => typefaces[index]?.isError),
      ...motifIds.filter((_, index) => motifs[index]?.isError),
    ],
  };
}
