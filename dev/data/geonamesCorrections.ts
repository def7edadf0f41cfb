// Model-compiled corrections to the GeoNames extracts. A place is written `Name` or, where the
// name is shared, `Name/District`, both as GeoNames spells them without diacritics.

function parseList(text: string): Set<string> {
  return new Set(text.trim().split(/\s*;\s*/));
}

function parseMap(text: string): Map<string, string> {
  return new Map([...parseList(text)].map((pair) => pair.split(' = ') as [string, string]));
}

/** Misplaced records, and duplicates of another record. */
export const EXCLUDED_PLACES = parseList(`
  Mahabaleshwar/Ratnagiri; Ramgundam; Gadag-Betageri; Kanayannur; Pimpri/Pune Division;
  Harsiddhi Society, Ram Talavadi, Mission Road, Nadiad; Tawang Town; Highways; Shertallai;
  Paloncha; Kundla; Bada Barabil`);

/** Records that carry the population of a whole district, or of another town of the same name. */
export const UNKNOWN_POPULATION_PLACES = parseList(`
  Kallakurichi; Gorakhpur/Fatehabad District; Nowrangapur; Teni; Bilimora; Punasa; Mulugu;
  Gyanpur; Shahuwadi; Padam; Shyamnagar`);

export const POPULATIONS = new Map([['Pimpri-Chinchwad', 1_284_606]]);

/** The name that riders write today. The GeoNames spelling stays searchable. */
export const PLACE_NAMES = parseMap(`
  Lonavla = Lonavala; Naini Tal = Nainital; Darjiling = Darjeeling; Abu = Mount Abu;
  Kulu = Kullu; Kyelang = Keylong; Padam = Padum; Punch = Poonch; Baramula = Baramulla;
  Dharamsala = Dharamshala; Konarka = Konark; Panjim = Panaji; Madgaon = Margao;
  Sholapur = Solapur; Tumkur = Tumakuru; Chikmagalur = Chikkamagaluru; Teni = Theni;
  Chik Ballapur = Chikkaballapur; Shrirangapattana = Srirangapatna; Chanda = Chandrapur;
  Kanniyakumari = Kanyakumari; Borivli = Borivali; Dombivali = Dombivli; Saugor = Sagar;
  Shahjanpur = Shahjahanpur; Barddhaman = Bardhaman; Bahraigh = Bahraich; Fyzabad = Faizabad;
  Raj-Nandgaon = Rajnandgaon; Hugli = Hooghly; Barakpur = Barrackpore; Dinapore = Danapur;
  Gonda City = Gonda; Nowrangapur = Nabarangpur; Murudeshwara = Murudeshwar; Pituk = Spituk;
  Cherrapunjee = Cherrapunji; Nagar/Kulu = Naggar; Electronic City Phase I = Electronic City;
  Kalimpong, Крукети = Kalimpong; Lal Bahadur Nagar = LB Nagar; Hinjawadi = Hinjewadi;
  Khajuraho Group of Monuments = Khajuraho; Srisailain = Srisailam; Masinigudi = Masinagudi;
  Kalpatta = Kalpetta; Daringbarhi = Daringbadi; Kankon = Canacona; Kharakvasla = Khadakwasla;
  Closepet = Ramanagara; French Rocks = Pandavapura; Chamrajnagar = Chamarajanagar;
  Bantval = Bantwal; Mudbidri = Moodbidri; Homnabad = Humnabad; Pavugada = Pavagada;
  Bail-Hongal = Bailhongal; Sindhnur = Sindhanur; Piriyapatna = Periyapatna; Nipani = Nippani;
  Badagara = Vadakara; Tellicherry = Thalassery; Changanacheri = Changanassery; Vite = Vita;
  Kizhake Chalakudi = Chalakudy; Mannarakkat = Mannarkkad; Thenkasi = Tenkasi; Sopur = Sopore;
  Udumalaippettai = Udumalpet; Virudunagar = Virudhunagar; Paramagudi = Paramakudi;
  Poonamalle = Poonamallee; Chetput/Chennai = Chetpet; Kamareddi = Kamareddy; Kodar = Kodad;
  Sangareddi = Sangareddy; Suriapet = Suryapet; Kottagudem = Kothagudem; Sirsilla = Sircilla;
  Wanparti = Wanaparthy; Zahirabad = Zaheerabad; Buldana = Buldhana; Dohad = Dahod;
  Morvi = Morbi; Jhunjhunun = Jhunjhunu; Dhaulpur = Dholpur; Jalor = Jalore; Dam Dam = Dum Dum;
  Koch Bihar = Cooch Behar; Alipur Duar = Alipurduar; Puruliya = Purulia; Katoya = Katwa;
  Mothihari = Motihari; Luckeesarai = Lakhisarai; Chanduasi = Chandausi; Batoti = Batote;
  Kapurthala Town = Kapurthala; Sibsagar = Sivasagar; Paradip Garh = Paradip`);

export const ADDITIONAL_NAMES = parseMap(`
  Bengaluru = BLR; Hyderabad = HYD; Delhi = Dilli; Cherrapunjee = Sohra; Alibag = Alibaug;
  Aurangabad/Aurangabad/Maharashtra = Chhatrapati Sambhajinagar; Port Blair = Sri Vijaya Puram;
  Puducherry = Pondy; Visakhapatnam = Vizag; Tiruchirappalli = Trichy; Joshimath = Jyotirmath;
  Mahabalipuram = Mamallapuram, Mahabs; Tharangambadi = Tranquebar; Ahilyanagar = Ahmednagar;
  Leh = Ladakh; Padam = Zanskar Valley`);

/** Alternate names that belong to a neighbouring record. */
export const EXCLUDED_NAMES = parseMap(`Delhi = New Delhi; New Delhi = Delhi`);

/** Parts of a city that GeoNames lists as towns. Every other place in Delhi is one too. */
export const NEIGHBOURHOOD_CITIES = parseMap(`
  Borivli = Mumbai; Powai = Mumbai; Dharavi = Mumbai; Gorai = Mumbai;
  Shivaji Nagar/Pune Division = Pune; Yelahanka = Bengaluru;
  Electronic City Phase I = Bengaluru; Kukatpally = Hyderabad; Lal Bahadur Nagar = Hyderabad;
  Quthbullapur = Hyderabad; Serilingampalle = Hyderabad; Malkajgiri = Hyderabad;
  Osmania University = Hyderabad; Alandur = Chennai; Perungudi = Chennai; Ambattur = Chennai;
  Palavakkam = Chennai; Tiruvottiyur = Chennai; Manali/Chennai = Chennai; Bara Bazar = Kolkata;
  Hinjawadi = Pune; Chetput/Chennai = Chennai; Gandhi Nagar/Chennai = Chennai`);

/** Small towns that rank with the ride destinations, above what their population gives. */
export const DESTINATION_TOWNS = parseList(`
  Manali/Kulu; Leh; Kargil; Padam; Kyelang; Kulu; Dharamsala; Dalhousie; Kasauli; Gulmarg;
  Pahalgam; Katra/Reasi; Rishikesh; Mussoorie; Lansdowne; Naini Tal; Joshimath; Ranikhet;
  Chakrata; Abu; Pushkar; Jaisalmer; Neemrana; Diu; Mandvi/Kutch; Saputara; Mandu/Dhar; Orchha;
  Pachmarhi; Lonavla; Mahabaleshwar; Panchgani; Matheran; Alibag; Igatpuri; Malvan; Panjim;
  Gokarna; Murudeshwara; Hampi; Badami; Dandeli; Sakleshpur; Madikeri; Kudremukh; Belur/Hassan;
  Munnar; Varkala; Kodaikanal; Yercaud; Yelagiri; Valparai; Coonoor; Mahabalipuram;
  Rameswaram/Ramanathapuram; Kanniyakumari; Konarka; Digha; Gangtok; Cherrapunjee; Bomdila; Ziro;
  Khajuraho Group of Monuments; Srisailain; Masinigudi; Kalpatta; Daringbarhi`);

export const DISTRICT_NAMES = parseMap(`
  Bangalore Urban = Bengaluru Urban; Bangalore Rural = Bengaluru Rural; Mysore = Mysuru;
  Tumkur = Tumakuru; Shimoga = Shivamogga; Belgaum = Belagavi; Gulbarga = Kalaburagi;
  Chikmagalur = Chikkamagaluru; Chamrajnagar = Chamarajanagar; Uttar Kannada = Uttara Kannada;
  Bijapur/Karnataka = Vijayapura; Raigarh/Maharashtra = Raigad; Bid = Beed; Gondiya = Gondia;
  Ahmadnagar = Ahilyanagar; Osmanabad = Dharashiv; Ahmadabad = Ahmedabad; Dohad = Dahod;
  Kulu = Kullu; Lahul and Spiti = Lahaul and Spiti; Punch = Poonch; Baramula = Baramulla;
  Shupiyan = Shopian; Badgam = Budgam; Garhwal = Pauri Garhwal; Ajitgarh = Mohali;
  Tirunelveli Kattabo = Tirunelveli; Kanniyakumari = Kanyakumari; Thoothukkudi = Thoothukudi;
  Rangareddi = Rangareddy; Pattanamtitta = Pathanamthitta; Haora = Howrah; Hugli = Hooghly;
  Puruliya = Purulia; Shajahanpur = Shahjahanpur; Ferrukhabad = Farrukhabad; YSR = Kadapa;
  Bara Banki = Barabanki; Chittaurgarh = Chittorgarh; Dhaulpur = Dholpur`);
